<resources>
    <string name="app_name">Twolobe</string>

    <string name="device_built_in_microphone">Built-in microphone</string>
    <string name="device_built_in_microphone_at">Built-in microphone (%1$s)</string>
    <string name="device_headphones">Headphones</string>
    <string name="device_headset_microphone">Headset microphone</string>
    <string name="device_speaker">Speaker</string>

    <string name="monitoring_channel">Monitoring</string>
    <string name="monitoring_title">Monitoring your input</string>
    <string name="monitoring_text">Nothing is recorded. Tap to open Twolobe.</string>
</resources>
