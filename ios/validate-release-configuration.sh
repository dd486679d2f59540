#!/bin/sh
# An Xcode build phase. A release build without an HTTPS API_URL would throw at launch.
set -eu

if [ "$CONFIGURATION" != "Release" ]; then
  exit 0
fi

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"

if ! grep -Eqs "^API_URL=[\"']?https://" "$env_file"; then
  echo "error: API_URL in $env_file must be an HTTPS URL" >&2
  exit 1
fi
