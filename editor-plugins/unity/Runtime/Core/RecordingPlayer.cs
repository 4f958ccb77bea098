using System;
using System.Numerics;

namespace ArFieldToolkit.Replay
{
    /// <summary>A raw sample in portrait device axes, which are right-handed.</summary>
    public delegate void ImuSampleHandler(long timestampUs, Vector3 sample);

    /// <summary>
    /// The playback clock, and the events of the recorded streams. Playing and stepping forward
    /// raise everything in the elapsed interval. Seeking skips it.
    /// </summary>
    public sealed class RecordingPlayer
    {
        long nextEmissionUs;

        public event Action TimeChanged;

        /// <summary>Raised after the scene shows the frame.</summary>
        public event Action<Frame> FrameChanged;

        public event Action<string> TrackingStatusChanged;

        /// <summary>Raised at the time when the phone received the result.</summary>
        public event Action<LocalizationEvent> LocalizationReceived;

        /// <summary>In m/s², including gravity.</summary>
        public event ImuSampleHandler AccelerometerSampled;

        /// <summary>In rad/s.</summary>
        public event ImuSampleHandler GyroscopeSampled;

        /// <summary>Playback reached the end without looping.</summary>
        public event Action Finished;

        /// <summary>Null while no recording is open, as are Geometry and Frame.</summary>
        public Recording Recording { get; private set; }

        public DisplayGeometry Geometry { get; private set; }

        /// <summary>The displayed frame, which is the last one that has an image.</summary>
        public Frame Frame { get; private set; }

        /// <summary>The status at TimeUs, which can be newer than Frame.</summary>
        public string TrackingStatus { get; private set; } = "";

        public long TimeUs { get; private set; }
        public bool IsPlaying { get; private set; }

        public RigidPose WorldFromMap =>
            Recording?.FindFix(TimeUs)?.WorldFromMap ?? RigidPose.Identity;

        /// <summary>Whether the pose of the map root is known at the current time.</summary>
        public bool IsMapVisible =>
            Frame != null && Frame.IsTracking
            && (!Recording.HasMap || Recording.FindFix(TimeUs) != null);

        /// <summary>Resumes, or restarts if playback is at the end.</summary>
        public void Play()
        {
            if (Recording == null) return;
            if (TimeUs == Recording.DurationUs) Seek(0);
            IsPlaying = true;
        }

        public void Pause() => IsPlaying = false;

        public void Seek(long targetUs)
        {
            if (Recording == null) return;
            nextEmissionUs = Math.Clamp(targetUs, 0, Recording.DurationUs);
            string status = Recording.FindFrame(nextEmissionUs).TrackingStatus;
            SetTime(nextEmissionUs);
            SetTrackingStatus(status);
        }

        /// <summary>Pauses and moves by <c>imageCount</c> images, backward if negative.</summary>
        public void Step(int imageCount)
        {
            if (Recording == null) return;
            Pause();
            long targetUs = Recording.FindDisplayedFrame(TimeUs, imageCount).TimestampUs;
            if (imageCount < 0) Seek(Math.Min(targetUs, TimeUs));
            else if (targetUs > TimeUs) PlayUntil(targetUs);
        }

        internal void Open(string path)
        {
            Close();
            Recording = Recording.Open(path);
            Geometry = new DisplayGeometry(Recording);
            Seek(0);
        }

        internal void Close()
        {
            Recording?.Dispose();
            Recording = null;
            Geometry = null;
            Frame = null;
            TrackingStatus = "";
            TimeUs = 0;
            IsPlaying = false;
        }

        internal void Advance(double deltaS, double speed, bool loop)
        {
            if (!IsPlaying) return;
            long durationUs = Recording.DurationUs;
            long targetUs = TimeUs + (long)Math.Round(deltaS * Math.Max(speed, 0) * 1e6);
            PlayUntil(Math.Min(targetUs, durationUs));
            // An event handler may have paused or moved the clock.
            if (!IsPlaying || TimeUs < durationUs) return;
            if (loop && durationUs > 0)
            {
                Seek(0);
                PlayUntil(targetUs % durationUs);
            }
            else
            {
                Pause();
                Finished?.Invoke();
            }
        }

        void PlayUntil(long endUs)
        {
            // Local copies, because an event handler may seek or close the recording.
            Recording recording = Recording;
            long startUs = nextEmissionUs;
            nextEmissionUs = endUs + 1;
            SetTime(endUs);
            foreach (CsvRow row in recording.Frames.GetRowsBetween(startUs, endUs))
            {
                // A handler's seek has already set the status at the new time.
                if (TimeUs == endUs) SetTrackingStatus(row.GetText("tracking_status"));
            }
            foreach (CsvRow row in recording.Accelerometer.GetRowsBetween(startUs, endUs))
                AccelerometerSampled?.Invoke(row.TimestampUs, ParseSample(row));
            foreach (CsvRow row in recording.Gyroscope.GetRowsBetween(startUs, endUs))
                GyroscopeSampled?.Invoke(row.TimestampUs, ParseSample(row));
            foreach (LocalizationEvent localization in recording.Localizations)
                if (localization.ResponseTimeUs >= startUs && localization.ResponseTimeUs <= endUs)
                    LocalizationReceived?.Invoke(localization);
        }

        void SetTime(long timeUs)
        {
            Frame previousFrame = Frame;
            TimeUs = timeUs;
            Frame = Recording.FindDisplayedFrame(timeUs);
            TimeChanged?.Invoke();
            if (Frame.TimestampUs != previousFrame?.TimestampUs) FrameChanged?.Invoke(Frame);
        }

        void SetTrackingStatus(string status)
        {
            if (status == TrackingStatus) return;
            TrackingStatus = status;
            TrackingStatusChanged?.Invoke(status);
        }

        static Vector3 ParseSample(CsvRow row) =>
            new Vector3(row.GetFloat("x"), row.GetFloat("y"), row.GetFloat("z"));
    }
}
