from datetime import timedelta

from sqlmodel import select

from conteo.auth.models import AuthSession, SignInCode
from conteo.auth.passkeys.models import PasskeyChallenge
from conteo.billing.models import Subscription
from conteo.cleanup import delete_expired_rows
from conteo.clock import get_now
from conteo.jobs import Job
from conteo.rate_limit import RateLimitWindow
from conteo.worker import run_job as run_scheduled_job
from tests.support.sign_in import request_code

EXPIRING_TABLES = (AuthSession, SignInCode, PasskeyChallenge, RateLimitWindow)


def find_nonempty_tables(database):
    return tuple(table for table in EXPIRING_TABLES if database.exec(select(table)).first())


def test_cleanup_deletes_only_expired_rows(client, user, mail_outbox, database, clock, run_job):
    request_code(client, mail_outbox, user.email)
    client.post("/auth/passkey/options")
    run_job(delete_expired_rows)
    assert find_nonempty_tables(database) == EXPIRING_TABLES
    clock.advance(days=366)
    run_job(delete_expired_rows)
    assert find_nonempty_tables(database) == ()


def test_cleanup_deletes_only_old_unlinked_subscriptions(user, database, run_job):
    for name, user_id, age_days in [("linked", user.id, 500), ("old", None, 500), ("new", None, 9)]:
        dates = dict.fromkeys(
            ["expires_at", "transaction_at", "verified_at"], get_now() - timedelta(days=age_days)
        )
        database.add(
            Subscription(
                store="apple", purchase_id=name, user_id=user_id, product="annual", **dates
            )
        )
    database.commit()
    run_job(delete_expired_rows)
    assert set(database.exec(select(Subscription.purchase_id))) == {"linked", "new"}


def test_job_is_skipped_while_another_worker_runs_it(client, services):
    run_count = 0

    async def start_second_run(_session, _services):
        nonlocal run_count
        run_count += 1
        await run_scheduled_job(job, client.app.state.database, services)

    job = Job(start_second_run, timedelta(minutes=1))
    client.portal.call(run_scheduled_job, job, client.app.state.database, services)
    assert run_count == 1
