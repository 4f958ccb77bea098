using System;
using System.Numerics;

namespace ArFieldToolkit.Replay
{
    /// <summary>
    /// The camera pose, projection and image quad that show a frame. The display frame is the
    /// camera frame, rolled by quarter turns until the image is upright.
    /// </summary>
    public sealed class DisplayGeometry
    {
        // Below this length the camera mostly faced the floor or the ceiling, and "up" is noise.
        const float MinUpLength = 0.2f;
        const float QuarterTurnRad = (float)Math.PI / 2;

        readonly Vector2 imageSizePx;
        readonly int quarterTurnCount;
        readonly RigidPose cameraFromDisplay;

        internal DisplayGeometry(Recording recording)
        {
            imageSizePx = recording.ImageSizePx;
            quarterTurnCount = CountUprightQuarterTurns(recording);
            cameraFromDisplay = new RigidPose(
                Vector3.Zero,
                Quaternion.CreateFromAxisAngle(Vector3.UnitZ, quarterTurnCount * QuarterTurnRad));
        }

        /// <summary>The size of the upright image.</summary>
        public Vector2 SizePx => RotateSize(imageSizePx);

        public RigidPose ComputeWorldFromDisplay(Frame frame) =>
            frame.WorldFromCamera * cameraFromDisplay;

        /// <summary>The pose of a quad that is textured with the stored image.</summary>
        public RigidPose ComputeDisplayFromQuad(Frame frame, float depthM)
        {
            Vector2 offset = (imageSizePx / 2 - frame.PrincipalPointPx) / frame.FocalLengthPx;
            Vector3 centerInCamera = new Vector3(offset.X, -offset.Y, 1) * depthM;
            return cameraFromDisplay.Invert() * new RigidPose(centerInCamera, Quaternion.Identity);
        }

        public Vector2 ComputeQuadSizeM(Frame frame, float depthM) =>
            imageSizePx / frame.FocalLengthPx * depthM;

        /// <summary>
        /// The rows of a projection matrix in Unity's convention (view space faces -Z) that centers
        /// the image and fits it to the height of a viewport with the given aspect ratio.
        /// </summary>
        public Vector4[] ComputeProjectionRows(Frame frame, float aspect, float nearM, float farM)
        {
            Vector3 center = ComputeDisplayFromQuad(frame, 1).Position;
            float scaleY = 2 / RotateSize(ComputeQuadSizeM(frame, 1)).Y;
            float scaleX = scaleY / aspect;
            float rangeM = farM - nearM;
            return new[]
            {
                new Vector4(scaleX, 0, scaleX * center.X, 0),
                new Vector4(0, scaleY, scaleY * center.Y, 0),
                new Vector4(0, 0, -(farM + nearM) / rangeM, -2 * farM * nearM / rangeM),
                new Vector4(0, 0, -1, 0),
            };
        }

        Vector2 RotateSize(Vector2 size) =>
            quarterTurnCount % 2 == 0 ? size : new Vector2(size.Y, size.X);

        // imageRotationDeg assumes portrait, so gravity tells how the phone was really held.
        static int CountUprightQuarterTurns(Recording recording)
        {
            Vector2 meanUp = Vector2.Zero;
            foreach (Frame frame in recording.Trajectory)
            {
                Quaternion cameraFromWorld = frame.WorldFromCamera.Invert().Rotation;
                Vector3 upInCamera = Vector3.Transform(Vector3.UnitY, cameraFromWorld);
                meanUp += new Vector2(upInCamera.X, upInCamera.Y) / recording.Trajectory.Count;
            }
            if (meanUp.Length() < MinUpLength) return recording.ImageRotationDeg / 90;
            return (int)Math.Round(Math.Atan2(-meanUp.X, meanUp.Y) / QuarterTurnRad);
        }
    }
}
