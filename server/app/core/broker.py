from celery import Celery

REDIS_TIMEOUT_SECONDS = 0.5


def create_task_producer(redis_url: str) -> Celery:
    """Create the API's Celery client, which fails at once while Redis is unreachable."""
    producer = Celery(broker=redis_url, set_as_current=False)
    producer.conf.update(
        task_publish_retry=False,
        broker_transport_options={
            "max_retries": 0,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    return producer
