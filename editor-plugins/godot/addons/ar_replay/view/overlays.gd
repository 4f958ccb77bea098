@tool
extends RefCounted
## Builds the nodes that show the trajectory and the annotations.

const Annotation := preload("../recording/annotation.gd")
const Frame := preload("../recording/frame.gd")

const TRAJECTORY_COLOR := Color.CYAN
const ANNOTATION_COLOR := Color.YELLOW
const ANNOTATION_RADIUS_M := 0.04
const LABEL_PIXEL_SIZE := 0.001


## Returns a line in the world frame, with a gap between segments.
static func create_trajectory(trajectory: Array[Frame]) -> Node3D:
	var surface := SurfaceTool.new()
	surface.begin(Mesh.PRIMITIVE_LINES)
	for index in range(1, trajectory.size()):
		if trajectory[index - 1].segment_index == trajectory[index].segment_index:
			surface.add_vertex(trajectory[index - 1].world_from_camera.origin)
			surface.add_vertex(trajectory[index].world_from_camera.origin)
	return _create_unshaded_instance(surface.commit(), TRAJECTORY_COLOR)


## Returns labeled markers in the map frame.
static func create_annotations(annotations: Array[Annotation]) -> Node3D:
	var sphere := SphereMesh.new()
	sphere.radius = ANNOTATION_RADIUS_M
	sphere.height = 2 * ANNOTATION_RADIUS_M
	sphere.radial_segments = 16
	sphere.rings = 8
	var markers := Node3D.new()
	for annotation in annotations:
		var marker := _create_unshaded_instance(sphere, ANNOTATION_COLOR)
		marker.transform = annotation.map_from_annotation
		marker.add_child(_create_label(annotation.label))
		markers.add_child(marker)
	return markers


static func _create_label(text: String) -> Label3D:
	var label := Label3D.new()
	label.text = text
	label.billboard = BaseMaterial3D.BILLBOARD_ENABLED
	label.fixed_size = true
	label.no_depth_test = true
	label.pixel_size = LABEL_PIXEL_SIZE
	label.offset.y = 1.5 * label.font_size
	return label


static func _create_unshaded_instance(mesh: Mesh, color: Color) -> MeshInstance3D:
	var material := StandardMaterial3D.new()
	material.shading_mode = BaseMaterial3D.SHADING_MODE_UNSHADED
	material.albedo_color = color
	var instance := MeshInstance3D.new()
	instance.mesh = mesh
	instance.material_override = material
	instance.cast_shadow = GeometryInstance3D.SHADOW_CASTING_SETTING_OFF
	return instance
