name: Flank dismount
japaneseName: 横とび越し下り
japaneseReading: よことびこしおり
taskGroup: forward-hip-circles
position: 7
stage: elementary-5-6
preparatorySkillIds: [bar-step-over-dismount]
explanation: >-
  Swing your legs under the bar, then drive them back so that your hips fly up. This swing is
  called a cast. At the top, move your shoulders over one straight arm and lift the other hand
  away. Both legs sweep sideways over the bar together, as if you were vaulting a fence. The more
  your shoulders lean one way, the higher your legs can go the other way. Push off and land with
  the bar behind you.
keyPoints:
  - text: Cast until your hips are well above the bar.
    keyframe: cast
  - text: Lean onto one straight arm and free the other hand.
    keyframe: lean
  - text: Sweep both legs over the side together.
    keyframe: legs over
  - text: Push off and land on two feet beyond the bar.
    keyframe: land
feelCues: [Over the fence, 'Hips up, then across', One strong arm]
commonMistakes:
  - symptom: Your feet clip the bar.
    correction: Cast higher, and send your legs sideways only when your hips are up.
    remedialSkillId: bar-cast-off
  - symptom: Your holding arm buckles.
    correction: Lock that elbow and bring your shoulder over the hand before you let go with the other.
    remedialSkillId: bar-step-over-dismount
safetyNote: A caught foot can tip you head first. Your coach stands in front, on the side of your holding arm, with mats on both sides of the bar.
requiresInstructor: true
quiz:
  - prompt: What lifts your hips above the bar?
    options: [A strong cast, A pull with bent arms, A head nod]
    correctIndex: 0
    reason: The backward swing of your legs carries your hips up.
  - prompt: Which way do your shoulders lean?
    options: [The same way as your legs, Over the holding arm, Backwards]
    correctIndex: 1
    reason: Your shoulders balance your legs like the two ends of a see-saw.
  - prompt: How do your legs cross the bar?
    options: [One after the other, Between your hands, 'Together, out to one side']
    correctIndex: 2
    reason: In a flank, the side of your body passes over the bar.
  - prompt: What is your holding arm like?
    options: [Straight, A little bent, Fully bent]
    correctIndex: 0
    reason: A locked elbow can carry all of your weight.
  - prompt: Where is the bar when you have landed?
    options: [In front of you, Behind you, Overhead]
    correctIndex: 1
    reason: You have crossed to the far side and let go.
