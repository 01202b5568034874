#!/bin/sh
# An Xcode build phase. It adds what depends on config.json or the configuration to the built Info.plist.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

if [ "$CONFIGURATION" = Debug ]; then
  # Metro and the emulators speak plain HTTP.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
  exit
fi

client_id=$(plutil -extract google.iosClientId raw -o - "$SRCROOT/../config.json")
if [ -z "$client_id" ]; then
  echo "error: google.iosClientId is missing from config.json" >&2
  exit 1
fi

# Google Sign-In returns to the app through the reversed client id.
plutil -replace CFBundleURLTypes.1.CFBundleURLSchemes \
  -json "[\"com.googleusercontent.apps.${client_id%%.*}\"]" "$info_plist"
