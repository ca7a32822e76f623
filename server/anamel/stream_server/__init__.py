"""The process that receives live video. Inference runs here, never in the API."""

import os

# Each stream has its own thread, and a BLAS pool for each would oversubscribe the cores.
# NumPy reads the variable on import.
os.environ.setdefault("OPENBLAS_NUM_THREADS", "1")
