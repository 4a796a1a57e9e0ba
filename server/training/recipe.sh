#!/usr/bin/env bash
# Builds the shipped model. Run from server/: training/recipe.sh PHOTO_DIRECTORY
set -euo pipefail

photo_directory=${1:?usage: training/recipe.sh PHOTO_DIRECTORY}
output_directory=var/training
python=.venv/bin/python
export OMP_NUM_THREADS=1 OPENBLAS_NUM_THREADS=1

# Usage: train_stage NETWORK STAGE [OPTION...]. Writes NETWORK-STAGE.pt.
train_stage() {
  "$python" -m training.train "$1" --output-checkpoint "$output_directory/$1-$2.pt" \
    --photo-directory "$photo_directory" --render-directory "$output_directory" "${@:3}"
}

"$python" -m training.renderer.dataset --output-directory "$output_directory/train" --count 7200
"$python" -m training.renderer.dataset --output-directory "$output_directory/retakes" --count 3000 \
  --shot-seed-offset 100000

train_stage locator 1 --seed 2 --render-count 6500 --step-count 7000 --learning-rate 0.02
train_stage locator 2 --seed 4 --render-count 7200 --step-count 5500 --learning-rate 0.01 \
  --initial-checkpoint "$output_directory/locator-1.pt" \
  --mining-checkpoint "$output_directory/locator-1.pt"

# Agreement weights start low, because an untrained network satisfies them with a constant score.
train_stage coverage 1 --seed 1 --render-count 3600 --step-count 4000 --learning-rate 0.015 \
  --probabilities '{"shadow": 0, "arbitrary_crown_roll": 0.4, "fine_mixing_mask": 0, "greyscale": 0}' \
  --loss-weights '{"render_coverage": 3, "render_zone": 6, "render_score": 4,
    "render_squared_error": 0, "weak_label": 2.2, "weak_label_squared_error": 0,
    "score_agreement": 1.5, "map_agreement": 0.5, "bilateral": 0.3, "mixing": 0.7, "view": 0.3,
    "zone_agreement": 1, "zone_prior": 0.15}'
train_stage coverage 2 --seed 3 --render-count 7200 --step-count 5000 --learning-rate 0.01 \
  --probabilities '{"fine_mixing_mask": 0, "greyscale": 0}' \
  --initial-checkpoint "$output_directory/coverage-1.pt" \
  --loss-weights '{"render_coverage": 5, "render_zone": 8, "render_score": 6,
    "render_squared_error": 0, "weak_label": 2.5, "weak_label_squared_error": 0,
    "score_agreement": 3, "map_agreement": 0.5, "bilateral": 0.7, "mixing": 0.7, "view": 0.3,
    "zone_agreement": 1, "zone_prior": 0.15}'

fine_tuning_options=(--render-count 7200 --retake-count 3000 --learning-rate 0.004 --freeze-batch-norm)
train_stage coverage 3 --seed 5 --step-count 2250 "${fine_tuning_options[@]}" \
  --probabilities '{"greyscale": 0}' \
  --initial-checkpoint "$output_directory/coverage-2.pt" \
  --mining-checkpoint "$output_directory/locator-1.pt" \
  --loss-weights '{"render_coverage": 6, "render_zone": 12, "render_score": 6,
    "weak_label_squared_error": 10, "score_agreement": 8, "bilateral": 2, "view": 0.6,
    "zone_agreement": 1, "zone_prior": 0.15}'
for seed in 6 7 8; do
  train_stage coverage "4-$seed" --seed "$seed" --step-count 2750 "${fine_tuning_options[@]}" \
    --initial-checkpoint "$output_directory/coverage-3.pt" \
    --mining-checkpoint "$output_directory/locator-2.pt"
done

"$python" -m training.average "$output_directory"/coverage-4-{6,7,8}.pt \
  --output-checkpoint "$output_directory/coverage-4.pt"
# The later stages fit the training photos too closely; the mean of all four generalises better.
"$python" -m training.average "$output_directory"/coverage-{1,2,3,4}.pt \
  --output-checkpoint "$output_directory/coverage.pt"
"$python" -m training.export --locator-checkpoint "$output_directory/locator-2.pt" \
  --coverage-checkpoint "$output_directory/coverage.pt"
