from datetime import UTC, datetime


def parse_korea_time(text):
    """Return the UTC instant of a Korea wall-clock time such as "2027-01-02 18:00"."""
    return datetime.fromisoformat(f"{text}+09:00").astimezone(UTC)
