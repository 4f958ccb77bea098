@tool
extends EditorPlugin
## Applies each "name=value" argument to the editor's panel and prints the state after it.

var _panel: Node


func _ready() -> void:
	if OS.get_cmdline_user_args().is_empty():
		return
	while EditorInterface.get_edited_scene_root() == null:
		await get_tree().process_frame
	_panel = EditorInterface.get_base_control().find_child("Playback", true, false).owner
	for argument in OS.get_cmdline_user_args():
		_run_command(argument.get_slice("=", 0), argument.get_slice("=", 1))
		# process_frame precedes _process, so the panel has updated only by the second one.
		await get_tree().process_frame
		await get_tree().process_frame
		_print_state()
	get_tree().quit()


func _run_command(command: String, value: String) -> void:
	match command:
		"open":
			_panel.find_child("FileDialog").file_selected.emit(value)
		"press":
			_panel.find_child(value).pressed.emit()
		"check":
			_panel.find_child(value).button_pressed = true
		"Timeline", "Speed":
			_panel.find_child(command).value = float(value)
		"select":
			EditorInterface.get_selection().add_node(_find_scene_node(value))
		"undo":
			var histories := EditorInterface.get_editor_undo_redo()
			var history_id := histories.get_object_history_id(_find_scene_node("ArReplay"))
			histories.get_history_undo_redo(history_id).undo()
		"render":
			RenderingServer.force_draw()
			_panel.find_child("Viewport").get_texture().get_image().save_png(value)
		_:
			push_error("Unknown command %s" % command)


func _find_scene_node(node_name: String) -> Node:
	return EditorInterface.get_edited_scene_root().find_child(node_name)


func _print_state() -> void:
	var replay: ArReplay = _find_scene_node("ArReplay")
	var saved_nodes := EditorInterface.get_edited_scene_root().find_children("*")
	var state := {
		"status": _panel.find_child("Status").text,
		"time": _panel.find_child("Time").text,
		"isPlaying": replay.player.is_playing,
		"loop": replay.player.loop,
		"speed": replay.player.speed,
		"nodeNames": saved_nodes.map(func(node: Node) -> String: return node.name),
	}
	var cube: Node3D = _find_scene_node("Cube")
	if cube:
		var cube_in_camera := replay.camera.to_local(cube.global_position)
		state.cubeInCamera = [cube_in_camera.x, cube_in_camera.y, cube_in_camera.z]
	print(JSON.stringify(state))
