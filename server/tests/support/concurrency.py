from concurrent.futures import ThreadPoolExecutor


def run_concurrently(send_request, arguments):
    """Calls `send_request` once per argument, all at once, and returns the results in order."""
    arguments = list(arguments)
    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(send_request, arguments))
