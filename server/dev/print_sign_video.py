"""Prints the path of a video for tests to upload: `python -m dev.print_sign_video SIGN_ID...`."""

import sys

from dev.sign_videos import render_sign_video

if __name__ == "__main__":
    print(render_sign_video(sys.argv[1:]))
