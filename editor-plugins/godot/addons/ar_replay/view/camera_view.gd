@tool
extends MeshInstance3D
## The recorded image on a quad, and the camera pose and projection that match it.
##
## The display frame is the camera frame, rolled by quarter turns until the image is upright.

const Frame := preload("../recording/frame.gd")
const Recording := preload("../recording/recording.gd")

## The depth of the image as a fraction of the far plane, with a margin for depth precision.
const IMAGE_DEPTH_RATIO := 0.9
## Below this length the camera mostly faced the floor or the ceiling, and "up" is noise.
const MIN_UP_LENGTH := 0.2

var _recording: Recording
var _camera_from_display: Basis
var _material := StandardMaterial3D.new()
var _texture := ImageTexture.new()
var _image_timestamp_us := -1


func _init(recording: Recording, trajectory: Array[Frame]) -> void:
	_recording = recording
	_camera_from_display = Basis(Vector3.BACK, _compute_upright_rotation_rad(trajectory))
	_material.shading_mode = BaseMaterial3D.SHADING_MODE_UNSHADED
	_material.disable_fog = true
	_material.texture_repeat = false
	_material.texture_filter = BaseMaterial3D.TEXTURE_FILTER_LINEAR
	_material.albedo_texture = _texture
	material_override = _material
	mesh = QuadMesh.new()
	cast_shadow = SHADOW_CASTING_SETTING_OFF
	visible = false


func get_display_size_px() -> Vector2:
	return _rotate_size(_recording.get_image_size_px()).round()


## A frame without tracking leaves the pose of [param camera] unchanged.
func show_frame(frame: Frame, camera: Camera3D) -> void:
	if frame.timestamp_us != _image_timestamp_us:
		_image_timestamp_us = frame.timestamp_us
		_load_image(frame)
	if frame.is_tracking:
		var world_from_display := frame.world_from_camera * Transform3D(_camera_from_display)
		camera.global_transform = get_parent_node_3d().global_transform * world_from_display

	# The image rectangle at a depth of 1 m.
	var size_px := _recording.get_image_size_px()
	var size := size_px / frame.focal_length_px
	var offset := (size_px / 2 - frame.principal_point_px) / frame.focal_length_px
	var display_from_camera := _camera_from_display.inverse()
	var center := display_from_camera * Vector3(offset.x, -offset.y, -1)

	var near := camera.near
	camera.keep_aspect = Camera3D.KEEP_HEIGHT
	camera.set_frustum(
		_rotate_size(size).y * near, Vector2(center.x, center.y) * near, near, camera.far
	)
	var quad_basis := display_from_camera * Basis.from_scale(Vector3(size.x, size.y, 1))
	var depth_m := camera.far * IMAGE_DEPTH_RATIO
	global_transform = camera.global_transform * Transform3D(quad_basis * depth_m, center * depth_m)


# Hides an image that cannot be decoded, because the texture still has another frame's image.
func _load_image(frame: Frame) -> void:
	var image := Image.new()
	visible = (
		_recording.has_images() and image.load_jpg_from_buffer(_recording.read_jpeg(frame)) == OK
	)
	if not visible:
		return
	var is_same_size := Vector2i(_texture.get_size()) == image.get_size()
	if is_same_size and _texture.get_format() == image.get_format():
		_texture.update(image)
	else:
		_texture.set_image(image)


func _rotate_size(size: Vector2) -> Vector2:
	var rotated := (_camera_from_display * Vector3(size.x, size.y, 0)).abs()
	return Vector2(rotated.x, rotated.y)


# imageRotationDeg assumes portrait, so gravity tells how the phone was really held.
func _compute_upright_rotation_rad(trajectory: Array[Frame]) -> float:
	var mean_up := Vector2.ZERO
	for frame in trajectory:
		var up_in_camera := frame.world_from_camera.basis.transposed() * Vector3.UP
		mean_up += Vector2(up_in_camera.x, up_in_camera.y) / trajectory.size()
	if mean_up.length() < MIN_UP_LENGTH:
		return deg_to_rad(_recording.manifest.camera.imageRotationDeg)
	return snappedf(atan2(-mean_up.x, mean_up.y), PI / 2)
