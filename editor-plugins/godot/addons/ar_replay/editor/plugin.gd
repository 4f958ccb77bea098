@tool
extends EditorPlugin

const PANEL_SCENE := preload("replay_panel.tscn")

var _panel: Control


func _enter_tree() -> void:
	_panel = PANEL_SCENE.instantiate()
	add_control_to_dock(DOCK_SLOT_RIGHT_UR, _panel)


func _exit_tree() -> void:
	remove_control_from_docks(_panel)
	_panel.free()
