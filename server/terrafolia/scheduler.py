"""Production scheduler entry point: `python -m terrafolia.scheduler`."""

from terrafolia.background import run_scheduler
from terrafolia.process import run_process

if __name__ == "__main__":
    run_process(run_scheduler)
