"""Production worker entry point: `python -m terrafolia.worker`."""

from terrafolia.background import run_worker
from terrafolia.process import run_process

if __name__ == "__main__":
    run_process(run_worker)
