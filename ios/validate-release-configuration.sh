#!/bin/sh
# An Xcode build phase. A release build without these HTTPS URLs would throw at launch.
set -eu

if [ "$CONFIGURATION" != "Release" ]; then
  exit 0
fi

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"

for variable_name in API_URL TERMS_URL PRIVACY_URL; do
  if ! grep -Eqs "^$variable_name=[\"']?https://" "$env_file"; then
    echo "error: $variable_name in $env_file must be an HTTPS URL" >&2
    exit 1
  fi
done
