import pytest

from training.renderer import Loss, render_head

ZONES = ["hairline", "crown", "temples"]
LONG_HAIR = {"length": 24, "side_length_ratio": 0.9, "optical_depth": 32, "style": "parted"}


@pytest.mark.parametrize("curl", ["straight", "wavy", "curly", "coily"])
def test_full_head_scores_above_85_in_every_zone(build_person, build_shot, curl):
    render = render_head(build_person(curl=curl), build_shot())

    assert min(render.scores.values()) > 85


def test_hairless_head_scores_0_in_every_zone(build_person, build_shot):
    render = render_head(build_person(Loss(density=0)), build_shot())

    assert render.scores == {"hairline": 0, "crown": 0, "temples": 0}


@pytest.mark.parametrize(
    ("loss", "expected_zone"),
    [
        (Loss(recession=4), "hairline"),
        (Loss(vertex_radius=4), "crown"),
        (Loss(temple_recession=5), "temples"),
    ],
)
def test_loss_pattern_lowers_its_own_zone_most(build_person, build_shot, loss, expected_zone):
    scores = render_head(build_person(loss), build_shot()).scores

    assert min(scores, key=scores.get) == expected_zone


@pytest.mark.parametrize("zone", ZONES)
def test_lower_density_lowers_the_score(build_person, build_shot, zone):
    dense = render_head(build_person(Loss(density=0.4)), build_shot())
    sparse = render_head(build_person(Loss(density=0.3)), build_shot())

    assert dense.scores[zone] - sparse.scores[zone] > 5


def test_wider_parting_lowers_the_crown_score(build_person, build_shot):
    narrow = render_head(build_person(Loss(parting_width=0.2), **LONG_HAIR), build_shot())
    wide = render_head(build_person(Loss(parting_width=1.5), **LONG_HAIR), build_shot())

    assert narrow.scores["crown"] - wide.scores["crown"] > 5


def test_scores_do_not_depend_on_the_pose(build_person, build_shot):
    person = build_person(Loss(density=0.3))

    first = render_head(person, build_shot(yaw=10, pitch=60))
    second = render_head(person, build_shot(yaw=25, pitch=90, roll=12, distance=35))

    assert first.scores == second.scores


def test_scores_do_not_depend_on_the_hair_color(build_person, build_shot):
    black = render_head(build_person(Loss(density=0.3), color=(20, 20, 20)), build_shot())
    blond = render_head(build_person(Loss(density=0.3), color=(220, 195, 145)), build_shot())

    assert black.scores == blond.scores


@pytest.mark.parametrize("zone", ZONES)
def test_true_score_matches_the_coverage_in_the_image(build_person, build_shot, zone):
    render = render_head(build_person(Loss(density=0.25)), build_shot(zone))

    assert render.visible_score == pytest.approx(render.scores[zone], abs=6)
