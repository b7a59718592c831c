#!/usr/bin/env bash
# Tells the workflow's later steps how to sign the APK. android/app/build.gradle reads the answer.
set -euo pipefail

if [[ -n "$KEYSTORE_BASE64" ]]; then
  base64 --decode <<<"$KEYSTORE_BASE64" >"$RUNNER_TEMP/release.keystore"
  echo "SERVO_KEYSTORE_FILE=$RUNNER_TEMP/release.keystore" >>"$GITHUB_ENV"
elif [[ "$GITHUB_REF_TYPE" == tag ]]; then
  echo '::error::A release needs the signing secrets that docs/contributing/android.md lists.'
  exit 1
else
  echo '::notice::No signing key is set, so this APK installs as a separate app, Servo Terminal Trial.'
  echo 'SERVO_TRIAL=true' >>"$GITHUB_ENV"
fi
