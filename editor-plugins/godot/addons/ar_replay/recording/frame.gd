@tool
extends RefCounted
## One row of frames.csv.

const COLUMNS := "timestamp_us,segment_index,tracking_status,tx,ty,tz,qx,qy,qz,qw,fx,fy,cx,cy"
const NOT_TRACKING_STATUSES: Array[String] = ["initializing", "relocalizing", "unavailable"]

var timestamp_us: int
## Poses are continuous only within a segment.
var segment_index: int
var tracking_status: String
## Whether [member world_from_camera] is usable. True for limited tracking too.
var is_tracking: bool
var world_from_camera: Transform3D
var focal_length_px: Vector2
var principal_point_px: Vector2


func _init(row: Dictionary) -> void:
	timestamp_us = int(row.timestamp_us)
	segment_index = int(row.segment_index)
	tracking_status = row.tracking_status
	is_tracking = row.qw != "" and tracking_status not in NOT_TRACKING_STATUSES
	if is_tracking:
		world_from_camera = parse_pose([row.tx, row.ty, row.tz, row.qx, row.qy, row.qz, row.qw])
	focal_length_px = Vector2(float(row.fx), float(row.fy))
	principal_point_px = Vector2(float(row.cx), float(row.cy))


## Parses tx, ty, tz, qx, qy, qz, qw. Godot's axes equal the recording's.
static func parse_pose(pose: Array) -> Transform3D:
	var origin := Vector3(float(pose[0]), float(pose[1]), float(pose[2]))
	var rotation := Quaternion(float(pose[3]), float(pose[4]), float(pose[5]), float(pose[6]))
	return Transform3D(Basis(rotation.normalized()), origin)
