from conteo.jobs import Job

JOBS: list[Job] = []
