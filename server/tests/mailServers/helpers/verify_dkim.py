"""Prints "pass" or "fail" for the message on stdin. The argument is the loopback DNS port."""

import sys

import dkim
import dns.resolver

resolver = dns.resolver.Resolver(configure=False)
resolver.port = int(sys.argv[1])
resolver.nameservers = ["127.0.0.1"]


def get_text_record(name, timeout=5):
    answer = resolver.resolve(name.decode(), "TXT", lifetime=timeout)
    return b"".join(answer[0].strings)


is_valid = dkim.verify(sys.stdin.buffer.read(), dnsfunc=get_text_record)
print("pass" if is_valid else "fail", end="")
