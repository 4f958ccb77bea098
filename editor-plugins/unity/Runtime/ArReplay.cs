using System;
using System.IO;
using UnityEngine;

namespace ArFieldToolkit.Replay
{
    /// <summary>
    /// Replays an AR Field Toolkit recording through a camera and a map root. This object is the
    /// origin of the recording's world frame. Player has the playback controls and the events.
    /// </summary>
    [ExecuteAlways]
    [DefaultExecutionOrder(-100)] // Other scripts see the current frame in Start and Update.
    public sealed class ArReplay : MonoBehaviour
    {
        [Delayed, Tooltip("The exported ZIP file, absolute or relative to the project.")]
        public string archivePath = "";

        [Tooltip("Receives the recorded pose and projection.")]
        public Camera replayCamera;

        [Tooltip("The parent of content in map coordinates. Inactive while not localized.")]
        public Transform mapRoot;

        [Tooltip("Starts playback when a recording opens in Play mode.")]
        public bool autoplay = true;

        public bool loop;
        [Range(0.1f, 8)] public float speed = 1;
        public bool showTrajectory = true;
        public bool showAnnotations = true;

        // Without NonSerialized, a script reload would restore the path of a closed file.
        [NonSerialized] string openedPath;
        ImageQuad imageQuad;

        /// <summary>The same object for every recording, so subscriptions last.</summary>
        public RecordingPlayer Player { get; } = new RecordingPlayer();

        /// <summary>Why archivePath could not be opened, or an empty string.</summary>
        public string ErrorMessage { get; private set; } = "";

        /// <summary>Opens a recording now. A failure sets ErrorMessage.</summary>
        public void Open(string path)
        {
            Close();
            archivePath = openedPath = path;
            try
            {
                if (!string.IsNullOrWhiteSpace(path)) Player.Open(path);
            }
            catch (Exception error) when (IsFileError(error))
            {
                ErrorMessage = error.Message;
            }
            // The scene may have been saved at a time when the map root was inactive.
            if (Player.Recording == null && mapRoot != null) mapRoot.gameObject.SetActive(true);
            if (autoplay && Application.IsPlaying(gameObject)) Player.Play();
        }

        /// <summary>Moves the clock while playing. The editor window calls it in Edit mode.</summary>
        public void Advance(double deltaS) => Player.Advance(deltaS, speed, loop);

        void OnEnable() => Player.TimeChanged += UpdateScene;

        void OnDisable()
        {
            Player.TimeChanged -= UpdateScene;
            Close();
        }

        void Start() => OpenChangedPath();

        void Update()
        {
            OpenChangedPath();
            if (Application.IsPlaying(gameObject)) Advance(Time.deltaTime);
        }

        // The viewport and the clip planes can change while playback is paused.
        void LateUpdate() => UpdateScene();

        void OpenChangedPath()
        {
            if (archivePath != openedPath) Open(archivePath);
        }

        void Close()
        {
            Player.Close();
            imageQuad?.Dispose();
            imageQuad = null;
            openedPath = null;
            ErrorMessage = "";
            if (replayCamera != null) replayCamera.ResetProjectionMatrix();
        }

        void UpdateScene()
        {
            if (Player.Frame == null) return;
            if (replayCamera != null) UpdateCamera(Player.Frame, Player.Geometry);
            if (mapRoot == null) return;
            mapRoot.SetPose(transform, Player.WorldFromMap);
            mapRoot.gameObject.SetActive(Player.IsMapVisible);
        }

        void UpdateCamera(Frame frame, DisplayGeometry geometry)
        {
            if (frame.IsTracking)
                replayCamera.transform.SetPose(transform, geometry.ComputeWorldFromDisplay(frame));
            replayCamera.projectionMatrix = geometry.ComputeProjectionRows(
                frame, replayCamera.aspect, replayCamera.nearClipPlane, replayCamera.farClipPlane
            ).ToUnity();
            if (imageQuad == null) imageQuad = new ImageQuad();
            imageQuad.ShowFrame(Player, replayCamera);
        }

        static bool IsFileError(Exception error) =>
            error is InvalidDataException
            || error is IOException
            || error is UnauthorizedAccessException;
    }
}
