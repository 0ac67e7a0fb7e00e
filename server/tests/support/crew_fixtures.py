import pytest

from tests.support.crews import create_crew


@pytest.fixture
def owner(create_user):
    return create_user(handle="marisol")


@pytest.fixture
def crew(client, owner):
    return create_crew(client, owner)


@pytest.fixture
def member(crew, create_user):
    return crew.add_member(create_user(handle="diego_on2"))


@pytest.fixture
def reporters(crew, create_user):
    """As many members as it takes to hide content."""
    return [crew.add_member(create_user()) for _ in range(3)]
