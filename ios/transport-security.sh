# A debug build may reach Metro and the dev server over plain HTTP. No other build may.
set -e

settings="platform/phone/$CONFIGURATION.env"

if [ "$CONFIGURATION" = Debug ]; then
  scheme='https?'
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
else
  scheme=https
fi

if ! grep -Eq "^SERVER_URL=$scheme://" "$SRCROOT/../$settings"; then
  echo "error: Set SERVER_URL in $settings. A release needs an https address."
  exit 1
fi
