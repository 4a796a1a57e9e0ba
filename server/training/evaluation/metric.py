"""One line of the evaluation report."""

from dataclasses import dataclass
from math import inf


@dataclass(frozen=True)
class Metric:
    name: str
    value: float
    minimum: float = -inf
    maximum: float = inf

    @property
    def is_met(self) -> bool:
        return self.minimum <= self.value <= self.maximum

    def format_line(self) -> str:
        limits = ((">=", self.minimum), ("<=", self.maximum))
        target = ", ".join(f"{sign} {limit:g}" for sign, limit in limits if abs(limit) != inf)
        line = f"{self.name:<68}{self.value:>8.3f}"
        if not target:
            return line
        return f"{line}  {target:<16}{'met' if self.is_met else 'MISSED'}"
