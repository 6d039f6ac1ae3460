@rem The npm scripts start servers with `exec`, because a Unix shell left in between would swallow
@rem SIGTERM. Windows has no such command, and finds this file in its place.
@%*
