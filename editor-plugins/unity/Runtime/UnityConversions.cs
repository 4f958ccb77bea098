using UnityEngine;

namespace ArFieldToolkit.Replay
{
    /// <summary>Changes only the type of a value, never its axes.</summary>
    public static class UnityConversions
    {
        public static Vector3 ToUnity(this System.Numerics.Vector3 vector) =>
            new Vector3(vector.X, vector.Y, vector.Z);

        public static Quaternion ToUnity(this System.Numerics.Quaternion rotation) =>
            new Quaternion(rotation.X, rotation.Y, rotation.Z, rotation.W);

        internal static Matrix4x4 ToUnity(this System.Numerics.Vector4[] rows)
        {
            var matrix = new Matrix4x4();
            for (int index = 0; index < rows.Length; index++)
            {
                var row = rows[index];
                matrix.SetRow(index, new Vector4(row.X, row.Y, row.Z, row.W));
            }
            return matrix;
        }

        internal static void SetPose(
            this Transform target, Transform origin, RigidPose originFromTarget) =>
            target.SetPositionAndRotation(
                origin.position + origin.rotation * originFromTarget.Position.ToUnity(),
                origin.rotation * originFromTarget.Rotation.ToUnity());
    }
}
