extends Node3D
## Controls a replay from a script and shows its signals. Space pauses; the arrow keys step.

@onready var _replay: ArReplay = $ArReplay


func _ready() -> void:
	var player := _replay.player
	if player.recording == null:
		var hint := "Open a recording in the AR Replay panel, then run the scene again."
		%Tracking.text = _replay.error_message if _replay.error_message else hint
		return
	_show_tracking_status(player.tracking_status)
	player.tracking_status_changed.connect(_show_tracking_status)
	player.localization_received.connect(_show_localization)
	player.gyroscope_sampled.connect(_show_turn_rate)


func _unhandled_key_input(event: InputEvent) -> void:
	var player := _replay.player
	if event.is_action_pressed(&"ui_right", true):
		player.step(1)
	elif event.is_action_pressed(&"ui_left", true):
		player.step(-1)
	elif event.is_action_pressed(&"ui_select") and player.is_playing:
		player.pause()
	elif event.is_action_pressed(&"ui_select"):
		player.play()


func _show_tracking_status(tracking_status: String) -> void:
	%Tracking.text = "Tracking: %s" % tracking_status


func _show_localization(localization: ArReplay.Localization) -> void:
	%Localization.text = "Localization: %s" % localization.result


func _show_turn_rate(_timestamp_us: int, angular_velocity_rad_per_s: Vector3) -> void:
	%TurnRate.text = "Turn rate: %d°/s" % rad_to_deg(angular_velocity_rad_per_s.length())
