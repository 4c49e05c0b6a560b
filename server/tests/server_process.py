"""Runs the production entry point as a child process on a loopback port."""

import json
import os
import socket
import subprocess
import sys
from contextlib import contextmanager

import httpx2
from websockets.sync.client import connect

from kinweek.config import SERVER_DIRECTORY
from tests.api_client import UserClient
from tests.smtp_server import HOST, find_free_port

TIMEOUT_SECONDS = 60


class ServerProcess:
    def __init__(self, environment, log_path):
        self.port = find_free_port()
        self.log_path = log_path
        self.http = httpx2.Client(
            base_url=f"http://{HOST}:{self.port}", timeout=TIMEOUT_SECONDS, trust_env=False
        )
        with log_path.open("w") as log_file:
            self.process = subprocess.Popen(
                [sys.executable, "-m", "kinweek", "--host", HOST, "--port", str(self.port)],
                cwd=SERVER_DIRECTORY,
                env=os.environ | environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )

    def close(self):
        self.http.close()
        self.process.kill()
        self.process.wait()

    def is_listening(self):
        assert self.process.poll() is None, self.log_path.read_text()
        with socket.socket() as client_socket:
            return client_socket.connect_ex((HOST, self.port)) == 0

    def create_client(self, user):
        """Return a client that sends the token of `user` to this process."""
        return UserClient(self.http, user.token, user.id, user.email)

    def read_log_entries(self):
        return [json.loads(line) for line in self.log_path.read_text().splitlines()]

    def read_status_line(self, request_bytes):
        with socket.create_connection((HOST, self.port), TIMEOUT_SECONDS) as client_socket:
            client_socket.sendall(request_bytes)
            return client_socket.recv(1024).decode().splitlines()[0]

    @contextmanager
    def connect_live(self, user):
        with connect(f"ws://{HOST}:{self.port}/live", proxy=None) as websocket:
            websocket.send(json.dumps({"token": user.token}))
            websocket.recv(TIMEOUT_SECONDS)
            yield websocket
