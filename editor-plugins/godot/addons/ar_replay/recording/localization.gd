@tool
extends RefCounted
## One localization event of events.jsonl.

const Frame := preload("frame.gd")

## The timestamp of the query frame.
var timestamp_us: int
## The time at which the phone received the result.
var response_time_us: int
## "localized", "not_found" or "error".
var result: String
## Empty unless [member result] is "error".
var error_code: String
var map_id: String
## Whether [member map_from_camera] and [member world_from_map] are set.
var has_fix: bool
var map_from_camera: Transform3D
var world_from_map: Transform3D


func _init(event: Dictionary, query_frame: Frame, duration_us: int) -> void:
	timestamp_us = int(event.timestampUs)
	response_time_us = mini(timestamp_us + roundi(event.latencyMs * 1000), duration_us)
	result = event.result
	error_code = event.errorCode if event.get("errorCode") is String else ""
	map_id = event.mapId if event.get("mapId") is String else ""
	has_fix = result == "localized" and query_frame.is_tracking
	if has_fix:
		map_from_camera = Frame.parse_pose(event.mapFromCamera)
		world_from_map = query_frame.world_from_camera * map_from_camera.inverse()


static func is_valid_event(event: Dictionary) -> bool:
	var pose: Variant = event.get("mapFromCamera")
	return (
		event.get("timestampUs") is float
		and event.get("latencyMs") is float
		and event.get("result") is String
		and (event.result != "localized" or (pose is Array and pose.size() == 7))
	)
