from dev.demo_crew import INVITE_CODE, seed_demo_crew
from tests.support.crews import read_json, send_join


def test_seeding_twice_gives_one_crew_with_a_board(client, run_job, create_user):
    run_job(seed_demo_crew)
    run_job(seed_demo_crew)
    user = create_user()
    crew = read_json(send_join(client, user, INVITE_CODE))
    board = read_json(client.get(f"/crews/{crew['id']}/posts", headers=user.headers))
    assert (crew["memberCount"], len(board["items"])) == (7, 4)
