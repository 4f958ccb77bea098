using System.Linq;
using System.Numerics;

namespace ArFieldToolkit.Replay
{
    /// <summary>One row of frames.csv.</summary>
    public sealed class Frame
    {
        internal const string Columns =
            "timestamp_us,segment_index,tracking_status,tx,ty,tz,qx,qy,qz,qw,fx,fy,cx,cy";

        static readonly string[] PoseColumns = { "tx", "ty", "tz", "qx", "qy", "qz", "qw" };
        static readonly string[] NotTrackingStatuses =
            { "initializing", "relocalizing", "unavailable" };

        internal Frame(CsvRow row)
        {
            TimestampUs = row.TimestampUs;
            SegmentIndex = (int)row.GetFloat("segment_index");
            TrackingStatus = row.GetText("tracking_status");
            IsTracking = row.GetText("qw") != "" && !NotTrackingStatuses.Contains(TrackingStatus);
            WorldFromCamera = IsTracking
                ? RigidPose.FromRecorded(PoseColumns.Select(row.GetFloat).ToArray())
                : RigidPose.Identity;
            FocalLengthPx = new Vector2(row.GetFloat("fx"), row.GetFloat("fy"));
            PrincipalPointPx = new Vector2(row.GetFloat("cx"), row.GetFloat("cy"));
        }

        public long TimestampUs { get; }

        /// <summary>Poses are continuous only within a segment.</summary>
        public int SegmentIndex { get; }

        public string TrackingStatus { get; }

        /// <summary>Whether the pose is usable. True for limited tracking too.</summary>
        public bool IsTracking { get; }

        public RigidPose WorldFromCamera { get; }
        public Vector2 FocalLengthPx { get; }
        public Vector2 PrincipalPointPx { get; }
    }
}
