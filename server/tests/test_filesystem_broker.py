from concurrent.futures import ThreadPoolExecutor, wait
from unittest.mock import patch

import pytest
from kombu import Connection
from kombu.utils.json import dumps


@pytest.fixture
def create_queue(tmp_path):
    def create_connected_queue():
        options = dict.fromkeys(["data_folder_in", "data_folder_out", "control_folder"], tmp_path)
        connection = Connection(
            transport="config.filesystem_broker:Transport", transport_options=options
        )
        return connection.SimpleQueue("tasks")

    return create_connected_queue


def test_consumer_that_polls_during_a_write_receives_the_whole_message(create_queue):
    producer, consumer = create_queue(), create_queue()
    reads = []

    def poll_and_serialize(payload):
        # kombu calls this after it has created the message file and before it writes to it.
        reads.append(executor.submit(consumer.get_nowait))
        wait(reads, timeout=0.2)
        return dumps(payload)

    with (
        ThreadPoolExecutor() as executor,
        patch("kombu.transport.filesystem.dumps", poll_and_serialize),
    ):
        producer.put({"task": "send_pending_mail"})

    message = reads[0].result()
    message.ack()
    assert message.payload == {"task": "send_pending_mail"}
