"""Regenerate audio.ogg and words.json from script.txt.

Usage: python synthesize_talk.py en_US-ljspeech-medium.onnx
Requires ffmpeg and the PyPI packages piper-tts and onnx.
"""

import json
import subprocess
import sys
from pathlib import Path

from piper import PiperVoice

TALK_DIRECTORY = Path(__file__).parent
SENTENCE_GAP_SECONDS = 0.7
SEPARATOR_PHONEMES = set("^$ ,.")


def find_word_spans(alignments, start_sample_index: int) -> list[list[int]]:
    """Return the start and end sample index of each word in the voice's phoneme alignments."""
    spans = []
    sample_index = start_sample_index
    is_in_word = False
    for alignment in alignments:
        is_speech = alignment.phoneme not in SEPARATOR_PHONEMES
        if is_speech and not is_in_word:
            spans.append([sample_index, sample_index])
        sample_index += int(alignment.num_samples)
        if is_speech:
            spans[-1][1] = sample_index
        is_in_word = is_speech
    return spans


def synthesize_talk(model_path: str) -> None:
    voice = PiperVoice.load(model_path, include_alignments=True)
    sample_rate = voice.config.sample_rate
    gap = bytes(2 * int(SENTENCE_GAP_SECONDS * sample_rate))
    pcm = bytearray(gap)
    words = []
    for sentence in (TALK_DIRECTORY / "script.txt").read_text().splitlines():
        (chunk,) = voice.synthesize(sentence, include_alignments=True)
        spans = find_word_spans(chunk.phoneme_alignments, len(pcm) // 2)
        texts = sentence.split()
        if len(spans) != len(texts):
            # eSpeak joins some function words, such as "for the".
            raise ValueError(f"sentence {sentence!r} has phonemes {''.join(chunk.phonemes)!r}")
        for text, span in zip(texts, spans):
            start_ms, end_ms = (round(index * 1000 / sample_rate) for index in span)
            words.append({"text": text, "startMs": start_ms, "endMs": end_ms})
        pcm += chunk.audio_int16_bytes + gap

    rows = ",\n".join(f"  {{ {json.dumps(word)[1:-1]} }}" for word in words)
    (TALK_DIRECTORY / "words.json").write_text(f"[\n{rows}\n]\n")
    input_options = ["-f", "s16le", "-ar", str(sample_rate), "-i", "-"]
    output_options = ["-af", "volume=0.7", "-ar", "16000", "-c:a", "libopus", "-b:a", "16k"]
    command = ["ffmpeg", "-v", "error", "-y", *input_options, *output_options]
    subprocess.run([*command, TALK_DIRECTORY / "audio.ogg"], input=pcm, check=True)


if __name__ == "__main__":
    synthesize_talk(sys.argv[1])
