from collections.abc import Sequence
from datetime import timedelta

import structlog
from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from conteo.clock import get_now
from conteo.errors import ApiError
from conteo.jobs import Job
from conteo.mailer import Mail
from conteo.moderation.models import Report, ReportStatus
from conteo.services import Services

REPORTS_PER_MAIL = 200
RESOLVED_REPORT_LIFETIME = timedelta(days=180)

logger = structlog.get_logger()


async def format_digest(session: AsyncSession, reports: Sequence[Report], public_url: str) -> str:
    """Names targets by ID alone, so that no user's text ends up in a mailbox."""
    reports_by_target_id = {report.target_id: report for report in reports}
    open_counts = await session.exec(
        select(Report.target_id, func.count())
        .where(col(Report.target_id).in_(reports_by_target_id), Report.status == ReportStatus.OPEN)
        .group_by(col(Report.target_id))
        .order_by(func.count().desc())
    )
    lines = []
    for target_id, open_count in open_counts:
        report = reports_by_target_id[target_id]
        lines.append(
            f"- {report.target_type} {target_id}: {open_count} open, "
            f"latest for {report.reason} (report {report.id})"
        )
    return "\n".join([*lines, "", f"Review them at GET {public_url}/admin/reports"])


async def mail_moderators(services: Services, subject: str, body: str) -> None:
    """Fails only if nobody is reached, or one refused address would repeat the others' mail."""
    recipients = services.settings.moderator_emails
    errors = []
    for index, recipient in enumerate(recipients):
        try:
            await services.mailer.send(Mail(recipient, subject, body))
        except ApiError as error:
            logger.exception("moderator_mail_failed", recipient_index=index)
            errors.append(error)
    if len(errors) == len(recipients):
        raise errors[0]


async def mail_new_reports(session: AsyncSession, services: Services) -> None:
    """A failed delivery rolls back, so the next run mails the same reports."""
    result = await session.exec(
        select(Report)
        .where(Report.status == ReportStatus.OPEN, col(Report.mailed_at).is_(None))
        .order_by(col(Report.created_at))
        .limit(REPORTS_PER_MAIL)
        .with_for_update(skip_locked=True)
    )
    reports = result.all()
    if not reports:
        return
    subject = f"Conteo reports to review: {len(reports)} new"
    body = await format_digest(session, reports, services.settings.public_url)
    await mail_moderators(services, subject, body)
    for report in reports:
        report.mailed_at = get_now()


async def delete_old_reports(session: AsyncSession, _services: Services) -> None:
    cutoff = get_now() - RESOLVED_REPORT_LIFETIME
    await session.exec(delete(Report).where(col(Report.resolved_at) < cutoff))


JOBS = [Job(mail_new_reports, timedelta(minutes=1)), Job(delete_old_reports, timedelta(hours=6))]
