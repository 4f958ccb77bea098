@tool
extends RefCounted
## One element of annotations.json.

const Frame := preload("frame.gd")

var id: String
var label: String
var map_from_annotation: Transform3D


func _init(element: Dictionary) -> void:
	var position: Dictionary = element.position
	var rotation: Dictionary = element.rotation
	id = element.id
	label = element.label
	map_from_annotation = Frame.parse_pose(
		[position.x, position.y, position.z, rotation.x, rotation.y, rotation.z, rotation.w]
	)


static func is_valid_element(element: Variant) -> bool:
	return element is Dictionary and element.has_all(["id", "label", "position", "rotation"])
