@tool
extends VBoxContainer
## The dock that previews and controls the [ArReplay] of the edited scene.

const SceneEdits := preload("scene_edits.gd")

const PLACEMENT_DEPTH_M := 2.0

var _replay: ArReplay:
	get:
		return get_tree().get_first_node_in_group(&"ar_replay")
var _preview_camera_rid: RID


func _ready() -> void:
	# While this scene itself is edited, its controls must keep their saved values.
	set_process(not is_part_of_edited_scene())


func _process(_delta_s: float) -> void:
	var is_open := _replay != null and _replay.player.recording != null
	%Open.disabled = EditorInterface.get_edited_scene_root() == null
	%Status.text = _describe_status()
	%Playback.visible = is_open
	if is_open:
		_update_controls(_replay.player)
		_update_preview(_replay.camera)


func _describe_status() -> String:
	if EditorInterface.get_edited_scene_root() == null:
		return "Open or create a 3D scene first."
	if _replay == null or _replay.archive_path.is_empty():
		return "Choose a ZIP file that AR Field Toolkit exported."
	var file_name := _replay.archive_path.get_file()
	if _replay.error_message:
		return "%s\n%s" % [file_name, _replay.error_message]
	var tracking_status := _replay.player.tracking_status.replace("_", " ")
	return "%s\nTracking: %s\nMap root: %s" % [file_name, tracking_status, _describe_map_root()]


func _describe_map_root() -> String:
	if not _replay.player.frame.is_tracking:
		return "hidden, not tracking"
	if not _replay.player.recording.has_map():
		return "at the recording's origin"
	return "localized" if _replay.is_map_visible() else "hidden, not localized yet"


func _update_controls(player: ArReplay.Player) -> void:
	var duration_us := player.recording.duration_us
	%Play.text = "Pause" if player.is_playing else "Play"
	%Time.text = "%s / %s" % [_format_time(player.time_us), _format_time(duration_us)]
	%Timeline.set_value_no_signal(player.time_us / maxf(duration_us, 1))
	%Loop.set_pressed_no_signal(player.loop)
	%Speed.set_value_no_signal(player.speed)
	%Move.disabled = not (_replay.camera and _replay.is_map_visible() and _get_selected_content())


func _update_preview(camera: Camera3D) -> void:
	%Preview.ratio = _replay.get_display_size_px().aspect()
	var camera_rid := camera.get_camera_rid() if camera else RID()
	# Attaching requests a redraw, which would keep the editor from idling while paused.
	if camera_rid != _preview_camera_rid:
		_preview_camera_rid = camera_rid
		RenderingServer.viewport_attach_camera(%Viewport.get_viewport_rid(), camera_rid)


func _get_selected_content() -> Array[Node]:
	var map_root := _replay.map_root
	return EditorInterface.get_selection().get_top_selected_nodes().filter(
		func(node: Node) -> bool:
			return node is Node3D and map_root != null and map_root.is_ancestor_of(node)
	)


func _format_time(time_us: int) -> String:
	var time_s := floorf(time_us / 1e4) / 100
	return "%d:%05.2f" % [floori(time_s / 60), fmod(time_s, 60)]


func _on_file_selected(path: String) -> void:
	if _replay == null:
		SceneEdits.add_replay(EditorInterface.get_edited_scene_root())
	SceneEdits.set_property(_replay, &"archive_path", ProjectSettings.localize_path(path))


func _on_play_pressed() -> void:
	if _replay.player.is_playing:
		_replay.player.pause()
	else:
		_replay.player.play()


func _on_step_pressed(image_count: int) -> void:
	_replay.player.step(image_count)


func _on_timeline_changed(ratio: float) -> void:
	_replay.player.seek(roundi(ratio * _replay.player.recording.duration_us))


func _on_move_pressed() -> void:
	var target := _replay.camera.to_global(Vector3.FORWARD * PLACEMENT_DEPTH_M)
	SceneEdits.move_nodes(_get_selected_content(), target)


func _on_setting_changed(value: Variant, property: StringName) -> void:
	SceneEdits.set_property(_replay, property, value)
