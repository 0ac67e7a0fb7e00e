from tests.support.crew_fixtures import crew, member, owner, reporters

__all__ = ["crew", "member", "owner", "reporters"]
