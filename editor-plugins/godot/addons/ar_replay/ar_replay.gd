@tool
class_name ArReplay
extends Node3D
## Replays an AR Field Toolkit recording through a camera and a map root.
##
## This node is the origin of the recording's world frame. [member player] has the playback
## controls and the signals.

const Annotation := preload("recording/annotation.gd")
const CameraView := preload("view/camera_view.gd")
const Frame := preload("recording/frame.gd")
const Localization := preload("recording/localization.gd")
const Overlays := preload("view/overlays.gd")
const Player := preload("player.gd")
const Recording := preload("recording/recording.gd")

## The exported ZIP file. Setting it opens the file; see [member error_message].
@export_global_file("*.zip") var archive_path := "":
	set(value):
		archive_path = value
		if is_node_ready():
			_open_archive()
## Receives the recorded pose and projection.
@export var camera: Camera3D:
	set(value):
		camera = value
		update_configuration_warnings()
		_update_scene()
## The parent of content in map coordinates. Hidden while the position in the map is unknown.
@export var map_root: Node3D:
	set(value):
		map_root = value
		_update_scene()
## Starts playback when a recording opens in a running scene.
@export var autoplay := true
@export var loop := false:
	get:
		return player.loop
	set(value):
		player.loop = value
@export_range(0.1, 8, 0.05) var speed := 1.0:
	get:
		return player.speed
	set(value):
		player.speed = value
@export var show_trajectory := true:
	set(value):
		show_trajectory = value
		_update_scene()
@export var show_annotations := true:
	set(value):
		show_annotations = value
		_update_scene()

## The same object for every recording, so signal connections last.
var player := Player.new()
## Why [member archive_path] could not be opened, or an empty string.
var error_message := ""

var _camera_view: CameraView
var _trajectory: Node3D
var _annotations: Node3D


func _init() -> void:
	player.recording_changed.connect(_rebuild_views)
	player.time_changed.connect(_update_scene)


func _ready() -> void:
	add_to_group(&"ar_replay")
	_open_archive()


func _process(delta_s: float) -> void:
	player.advance(delta_s)


func _get_configuration_warnings() -> PackedStringArray:
	if camera == null:
		return ["Assign a camera."]
	return [error_message] if error_message else []


## Returns the size of the upright image, or zero while no recording is open.
func get_display_size_px() -> Vector2:
	return _camera_view.get_display_size_px() if player.recording else Vector2.ZERO


## Whether the pose of the map root is known at the current time.
func is_map_visible() -> bool:
	var recording := player.recording
	if recording == null or not player.frame.is_tracking:
		return false
	return not recording.has_map() or recording.find_fix(player.time_us) != null


func _open_archive() -> void:
	var recording := Recording.new()
	error_message = recording.open(archive_path) if archive_path else ""
	player.set_recording(recording if archive_path and not error_message else null)
	update_configuration_warnings()
	if autoplay and not Engine.is_editor_hint():
		player.play()


func _rebuild_views() -> void:
	for view: Node3D in [_camera_view, _trajectory, _annotations]:
		if view:
			remove_child(view)
			view.queue_free()
	if player.recording == null:
		_camera_view = null
		_trajectory = null
		_annotations = null
		# The scene may have been saved at a time when the map root was hidden.
		if map_root:
			map_root.visible = true
		return
	var trajectory := player.recording.sample_trajectory()
	_camera_view = CameraView.new(player.recording, trajectory)
	_trajectory = Overlays.create_trajectory(trajectory)
	_annotations = Overlays.create_annotations(player.recording.annotations)
	for view: Node3D in [_camera_view, _trajectory, _annotations]:
		add_child(view, false, INTERNAL_MODE_BACK)


func _update_scene() -> void:
	if not is_inside_tree() or player.frame == null:
		return
	# The editor keeps a deleted node outside the tree, for undo.
	if camera and camera.is_inside_tree():
		_camera_view.show_frame(player.frame, camera)
	var fix := player.recording.find_fix(player.time_us)
	var world_from_map := fix.world_from_map if fix else Transform3D.IDENTITY
	if map_root and map_root.is_inside_tree():
		map_root.global_transform = global_transform * world_from_map
		map_root.visible = is_map_visible()
	_annotations.transform = world_from_map
	_annotations.visible = show_annotations and is_map_visible()
	_trajectory.visible = show_trajectory and player.frame.is_tracking
