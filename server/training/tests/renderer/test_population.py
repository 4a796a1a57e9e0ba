import pytest

from training.renderer import get_groups, sample_person


def test_same_seed_gives_the_same_person():
    assert sample_person(3) == sample_person(3)


@pytest.mark.parametrize(
    ("group", "expected_labels"),
    [
        ("skin_tone", {"very_light", "light", "medium", "brown", "dark"}),
        ("hair_color", {"black", "brown", "blond", "red", "grey", "white", "salt_and_pepper"}),
        ("curl", {"straight", "wavy", "curly", "coily"}),
        ("length", {"buzz", "short", "medium", "long"}),
    ],
)
def test_population_includes_every_group(group, expected_labels):
    assert {get_groups(sample_person(seed))[group] for seed in range(100)} == expected_labels
