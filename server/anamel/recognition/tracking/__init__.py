"""Hand and body landmarks from RGB frames, by MediaPipe's model files on LiteRT."""
