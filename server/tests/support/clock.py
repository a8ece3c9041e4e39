from datetime import UTC, datetime, timedelta

START_TIME = datetime(2027, 1, 11, 12, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)

    def set(self, iso_time):
        self.now = datetime.fromisoformat(iso_time)
