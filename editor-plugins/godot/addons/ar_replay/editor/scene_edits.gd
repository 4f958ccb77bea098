@tool
extends RefCounted
## Changes to the edited scene, each of which can be undone.

## Has no tone mapping or glow, which would change the colors of the recorded image.
const REPLAY_ENVIRONMENT := preload("../view/replay_environment.tres")


## Adds an [ArReplay] with a camera and a map root.
static func add_replay(scene_root: Node) -> void:
	var replay := ArReplay.new()
	replay.name = "ArReplay"
	replay.camera = Camera3D.new()
	replay.camera.name = "ReplayCamera"
	replay.camera.current = true
	replay.camera.environment = REPLAY_ENVIRONMENT
	replay.add_child(replay.camera)
	replay.map_root = Node3D.new()
	replay.map_root.name = "MapRoot"
	replay.add_child(replay.map_root)

	var history := EditorInterface.get_editor_undo_redo()
	history.create_action("Add ArReplay")
	history.add_do_method(scene_root, &"add_child", replay, true)
	for node: Node in [replay, replay.camera, replay.map_root]:
		history.add_do_property(node, &"owner", scene_root)
	history.add_do_reference(replay)
	history.add_undo_method(scene_root, &"remove_child", replay)
	history.commit_action()


static func set_property(node: Node, property: StringName, value: Variant) -> void:
	var history := EditorInterface.get_editor_undo_redo()
	history.create_action("Set %s" % property, UndoRedo.MERGE_ENDS)
	history.add_do_property(node, property, value)
	history.add_undo_property(node, property, node.get(property))
	history.commit_action()


static func move_nodes(nodes: Array[Node], global_position: Vector3) -> void:
	var history := EditorInterface.get_editor_undo_redo()
	history.create_action("Move selection into view")
	for node: Node3D in nodes:
		history.add_do_property(node, &"global_position", global_position)
		history.add_undo_property(node, &"position", node.position)
	history.commit_action()
