using System;

namespace ArFieldToolkit.Replay
{
    /// <summary>One localization event of events.jsonl.</summary>
    public sealed class LocalizationEvent
    {
        internal LocalizationEvent(LocalizationJson json, Frame queryFrame, long durationUs)
        {
            TimestampUs = json.timestampUs;
            long latencyUs = (long)Math.Round(json.latencyMs * 1000);
            ResponseTimeUs = Math.Min(TimestampUs + latencyUs, durationUs);
            Result = json.result;
            ErrorCode = json.errorCode ?? "";
            MapId = json.mapId ?? "";
            HasFix = Result == "localized" && queryFrame.IsTracking;
            if (!HasFix) return;
            MapFromCamera = RigidPose.FromRecorded(json.mapFromCamera);
            WorldFromMap = queryFrame.WorldFromCamera * MapFromCamera.Invert();
        }

        /// <summary>The timestamp of the query frame.</summary>
        public long TimestampUs { get; }

        /// <summary>The time at which the phone received the result.</summary>
        public long ResponseTimeUs { get; }

        /// <summary>"localized", "not_found" or "error".</summary>
        public string Result { get; }

        /// <summary>Empty unless the result is "error".</summary>
        public string ErrorCode { get; }

        public string MapId { get; }

        /// <summary>Whether MapFromCamera and WorldFromMap are set.</summary>
        public bool HasFix { get; }

        public RigidPose MapFromCamera { get; } = RigidPose.Identity;
        public RigidPose WorldFromMap { get; } = RigidPose.Identity;
    }
}
