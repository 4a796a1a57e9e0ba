from training.renderer import Loss
from training.renderer.strands import grow_strands


def get_roots(person):
    return {tuple(root) for root in grow_strands(person).points[:, 0].tolist()}


def test_lower_density_keeps_a_subset_of_the_same_roots(build_person):
    assert get_roots(build_person(Loss(density=0.5))) < get_roots(build_person())


def test_long_hair_stays_off_the_face(build_person):
    strands = grow_strands(build_person(length=25, side_length_ratio=0.9, style="parted"))

    x, y, z = strands.points.reshape(-1, 3).T
    assert not ((abs(x) < 4) & (y < 0) & (z > 6)).any()
