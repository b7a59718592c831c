name: Android

on:
  push:
    branches: [main]
    tags: ['v*']
  workflow_dispatch:

permissions:
  contents: read

jobs:
  apk:
    runs-on: ubuntu-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
      - uses: gradle/actions/setup-gradle@v4
      - run: npm ci

      # Android refuses an update signed with another key, and uninstalling deletes the user's data.
      # So a build with the runner's throwaway key is a separate app, and is never released.
      - name: Choose the signing key
        env:
          KEYSTORE_BASE64: ${{ secrets.SERVO_KEYSTORE_BASE64 }}
        run: bash .github/chooseKey.sh

      - name: Build
        working-directory: android
        env:
          SERVO_KEYSTORE_PASSWORD: ${{ secrets.SERVO_KEYSTORE_PASSWORD }}
          SERVO_KEY_ALIAS: ${{ secrets.SERVO_KEY_ALIAS }}
          SERVO_KEY_PASSWORD: ${{ secrets.SERVO_KEY_PASSWORD }}
        run: |
          ./gradlew :app:assembleRelease -PreactNativeArchitectures=armeabi-v7a,arm64-v8a
          cp app/build/outputs/apk/release/app-release.apk ../servo-terminal.apk

      - uses: actions/upload-artifact@v4
        with:
          name: apk
          path: servo-terminal.apk
          if-no-files-found: error

  release:
    if: github.ref_type == 'tag'
    needs: apk
    runs-on: ubuntu-latest
    permissions:
      contents: write
    steps:
      - uses: actions/download-artifact@v4
        with:
          name: apk
      - name: Attach the APK
        env:
          GH_TOKEN: ${{ github.token }}
          GH_REPO: ${{ github.repository }}
          TAG: ${{ github.ref_name }}
        run: |
          gh release view "$TAG" > /dev/null || gh release create "$TAG" --verify-tag --generate-notes
          gh release upload "$TAG" servo-terminal.apk --clobber
