#!/bin/sh
# An Xcode build phase. Only a debug build may reach Metro and the API over cleartext HTTP.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription \
    -string 'This debug build connects to your development machine.' "$info_plist"
fi
