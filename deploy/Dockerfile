# One image for the API, the worker and migrations. The build context is server/.
FROM python:3.11-slim

ENV PYTHONUNBUFFERED=1 \
    PIP_NO_CACHE_DIR=1 \
    WHORL_PHOTO_DIRECTORY=/var/lib/whorl/photos

WORKDIR /app
COPY requirements.txt ./
RUN pip install -r requirements.txt

COPY pyproject.toml alembic.ini ./
COPY migrations migrations
COPY src src
RUN pip install --no-deps . \
    && useradd --uid 10001 --create-home whorl \
    && install -d -m 700 -o whorl "$WHORL_PHOTO_DIRECTORY"

USER whorl
EXPOSE 8000
# The keep-alive timeout exceeds the proxy's 2 minutes, so the proxy never reuses a closed connection.
CMD ["python", "-m", "uvicorn", "whorl.main:create_app", "--factory", "--host=0.0.0.0", \
     "--timeout-keep-alive=130", "--ws-max-size=1024"]
