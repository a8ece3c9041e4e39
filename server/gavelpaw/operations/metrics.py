from prometheus_client import CollectorRegistry, Counter, Gauge, Histogram, ProcessCollector


class Metrics:
    def __init__(self) -> None:
        self.registry = CollectorRegistry()
        ProcessCollector(registry=self.registry)
        self.queue_depth = Gauge(
            "gavelpaw_judging_queue_depth",
            "Cases in status judging, over all processes",
            registry=self.registry,
        )
        self.judge_duration = Histogram(
            "gavelpaw_judge_duration_seconds",
            "Time that the judge took for a case, including its retry",
            buckets=[0.1, 0.5, 1, 2, 5, 10, 20, 30, 45, 90],
            registry=self.registry,
        )
        self.judge_failures = Counter(
            "gavelpaw_judge_failures", "Cases that got no verdict", registry=self.registry
        )
        self.open_sockets = Gauge(
            "gavelpaw_open_sockets", "Open WebSocket connections", registry=self.registry
        )
