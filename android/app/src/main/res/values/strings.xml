<resources>
    <string name="work_channel">Remote control, playback and recording</string>
    <string name="action_stop">Stop motion</string>
    <string name="action_remote_off">Turn remote off</string>
</resources>
