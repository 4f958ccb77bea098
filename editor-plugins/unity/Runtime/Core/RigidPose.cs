using System.Numerics;

namespace ArFieldToolkit.Replay
{
    /// <summary>A rigid transform in Unity's left-handed axes, in meters.</summary>
    public struct RigidPose
    {
        public static readonly RigidPose Identity = new RigidPose(Vector3.Zero, Quaternion.Identity);

        public RigidPose(Vector3 position, Quaternion rotation)
        {
            Position = position;
            Rotation = Quaternion.Normalize(rotation);
        }

        public Vector3 Position { get; }
        public Quaternion Rotation { get; }

        public static RigidPose operator *(RigidPose cFromB, RigidPose bFromA) =>
            new RigidPose(cFromB.TransformPoint(bFromA.Position), cFromB.Rotation * bFromA.Rotation);

        public RigidPose Invert()
        {
            Quaternion inverse = Quaternion.Conjugate(Rotation);
            return new RigidPose(Vector3.Transform(-Position, inverse), inverse);
        }

        public Vector3 TransformPoint(Vector3 point) => Vector3.Transform(point, Rotation) + Position;

        /// <summary>Converts a right-handed tx, ty, tz, qx, qy, qz, qw by mirroring Z.</summary>
        internal static RigidPose FromRecorded(float[] pose) => new RigidPose(
            new Vector3(pose[0], pose[1], -pose[2]),
            new Quaternion(-pose[3], -pose[4], pose[5], pose[6]));
    }
}
