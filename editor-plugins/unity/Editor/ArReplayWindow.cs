using System;
using System.IO;
using System.Linq;
using UnityEditor;
using UnityEngine;

namespace ArFieldToolkit.Replay
{
    /// <summary>Controls the scene's ArReplay, and moves its clock in Edit mode.</summary>
    public sealed class ArReplayWindow : EditorWindow
    {
        // A hidden window gets no updates, so a longer interval was not spent playing.
        const double MaxUpdateIntervalS = 0.5;
        const float PlacementDepthM = 2;

        ArReplay replay;
        double previousUpdateS;

        [MenuItem("Window/AR Replay")]
        static void ShowWindow() => GetWindow<ArReplayWindow>("AR Replay");

        void OnInspectorUpdate()
        {
            if (replay == null) replay = FindAnyObjectByType<ArReplay>();
            Repaint();
        }

        void Update()
        {
            double nowS = EditorApplication.timeSinceStartup;
            double deltaS = Math.Clamp(nowS - previousUpdateS, 0, MaxUpdateIntervalS);
            previousUpdateS = nowS;
            if (Application.isPlaying || replay == null || !replay.Player.IsPlaying) return;
            replay.Advance(deltaS);
            RepaintViews();
        }

        void OnGUI()
        {
            if (GUILayout.Button("Open recording…"))
            {
                ChooseRecording();
                // The modal dialog has invalidated the layout of the current event.
                GUIUtility.ExitGUI();
            }
            if (replay == null) return;
            EditorGUILayout.LabelField(Path.GetFileName(replay.archivePath));
            if (replay.ErrorMessage != "")
                EditorGUILayout.HelpBox(replay.ErrorMessage, MessageType.Error);
            if (replay.Player.Recording == null) return;

            DrawStatus(replay.Player);
            EditorGUI.BeginChangeCheck();
            DrawTransport(replay.Player);
            DrawSettings();
            if (replay.replayCamera != null && replay.mapRoot != null) DrawMoveButton();
            if (EditorGUI.EndChangeCheck()) RepaintViews();
        }

        void ChooseRecording()
        {
            string path = EditorUtility.OpenFilePanel("Open recording", "", "zip");
            if (string.IsNullOrEmpty(path)) return;
            if (replay == null) replay = CreateReplay();
            Undo.RecordObject(replay, "Open recording");
            replay.Open(path);
            PrefabUtility.RecordPrefabInstancePropertyModifications(replay);
            RepaintViews();
        }

        void DrawSettings()
        {
            var settings = new SerializedObject(replay);
            EditorGUILayout.PropertyField(settings.FindProperty(nameof(ArReplay.loop)));
            EditorGUILayout.PropertyField(settings.FindProperty(nameof(ArReplay.speed)));
            settings.ApplyModifiedProperties();
        }

        void DrawMoveButton()
        {
            Transform[] content = Selection.transforms
                .Where(selected => selected != replay.mapRoot && selected.IsChildOf(replay.mapRoot))
                .ToArray();
            using (new EditorGUI.DisabledScope(content.Length == 0 || !replay.Player.IsMapVisible))
                if (!GUILayout.Button("Move selection into view")) return;
            Undo.RecordObjects(content, "Move selection into view");
            Transform camera = replay.replayCamera.transform;
            foreach (Transform selected in content)
            {
                selected.position = camera.position + camera.forward * PlacementDepthM;
                PrefabUtility.RecordPrefabInstancePropertyModifications(selected);
            }
        }

        static ArReplay CreateReplay()
        {
            var created = new GameObject("ArReplay").AddComponent<ArReplay>();
            created.replayCamera = new GameObject("ReplayCamera").AddComponent<Camera>();
            created.replayCamera.nearClipPlane = 0.05f;
            // The camera with the highest depth is drawn last, so the Game view shows it.
            if (Camera.main != null) created.replayCamera.depth = Camera.main.depth + 1;
            created.replayCamera.transform.SetParent(created.transform);
            created.mapRoot = new GameObject("MapRoot").transform;
            created.mapRoot.SetParent(created.transform);
            Undo.RegisterCreatedObjectUndo(created.gameObject, "Add ArReplay");
            return created;
        }

        static void DrawStatus(RecordingPlayer player)
        {
            var sizePx = player.Geometry.SizePx;
            EditorGUILayout.LabelField("Image", $"{sizePx.X} × {sizePx.Y}");
            EditorGUILayout.LabelField("Tracking", player.TrackingStatus.Replace('_', ' '));
            EditorGUILayout.LabelField("Map root", DescribeMapRoot(player));
        }

        static string DescribeMapRoot(RecordingPlayer player)
        {
            if (!player.Frame.IsTracking) return "hidden, not tracking";
            if (!player.Recording.HasMap) return "at the recording's origin";
            return player.IsMapVisible ? "localized" : "hidden, not localized yet";
        }

        static void DrawTransport(RecordingPlayer player)
        {
            EditorGUI.BeginChangeCheck();
            float timeS = EditorGUILayout.Slider(
                "Time (s)", player.TimeUs / 1e6f, 0, player.Recording.DurationUs / 1e6f);
            if (EditorGUI.EndChangeCheck()) player.Seek((long)(timeS * 1e6));

            using (new EditorGUILayout.HorizontalScope())
            {
                if (GUILayout.Button("Previous")) player.Step(-1);
                if (GUILayout.Button(player.IsPlaying ? "Pause" : "Play"))
                {
                    if (player.IsPlaying) player.Pause();
                    else player.Play();
                }
                if (GUILayout.Button("Next")) player.Step(1);
            }
        }

        static void RepaintViews()
        {
            EditorApplication.QueuePlayerLoopUpdate();
            SceneView.RepaintAll();
        }
    }
}
