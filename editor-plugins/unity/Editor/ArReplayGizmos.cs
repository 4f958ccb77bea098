using System.Collections.Generic;
using UnityEditor;
using UnityEngine;

namespace ArFieldToolkit.Replay
{
    /// <summary>Draws the recorded trajectory and annotations.</summary>
    internal static class ArReplayGizmos
    {
        const float AnnotationRadiusM = 0.04f;

        [DrawGizmo(GizmoType.Selected | GizmoType.NonSelected)]
        static void DrawGizmos(ArReplay replay, GizmoType gizmoType)
        {
            RecordingPlayer player = replay.Player;
            if (player.Recording == null || !player.Frame.IsTracking) return;
            Gizmos.matrix = replay.transform.localToWorldMatrix;
            if (replay.showTrajectory) DrawTrajectory(player.Recording.Trajectory);
            if (replay.showAnnotations && player.IsMapVisible) DrawAnnotations(replay);
            Gizmos.matrix = Matrix4x4.identity;
        }

        static void DrawTrajectory(IReadOnlyList<Frame> trajectory)
        {
            Gizmos.color = Color.cyan;
            for (int index = 1; index < trajectory.Count; index++)
            {
                if (trajectory[index - 1].SegmentIndex != trajectory[index].SegmentIndex) continue;
                Gizmos.DrawLine(
                    trajectory[index - 1].WorldFromCamera.Position.ToUnity(),
                    trajectory[index].WorldFromCamera.Position.ToUnity());
            }
        }

        static void DrawAnnotations(ArReplay replay)
        {
            Gizmos.color = Color.yellow;
            RigidPose worldFromMap = replay.Player.WorldFromMap;
            foreach (Annotation annotation in replay.Player.Recording.Annotations)
            {
                Vector3 position = (worldFromMap * annotation.MapFromAnnotation).Position.ToUnity();
                Gizmos.DrawSphere(position, AnnotationRadiusM);
                Handles.Label(replay.transform.TransformPoint(position), annotation.Label);
            }
        }
    }
}
