import gc

# With the default of 700, garbage collection takes a third of the CPU time of importing the app.
gc.set_threshold(50_000)
