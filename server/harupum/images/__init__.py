"""Re-encodes and stores image files. The package that owns an image decides who reads it."""
