name: Support travel and grip change
japaneseName: ツバメで横移動と握りかえ
japaneseReading: つばめでよこいどうとにぎりかえ
taskGroup: support-drills
position: 6
stage: elementary-5-6
preparatorySkillIds: [bar-front-support]
explanation: >-
  You can only move a hand when it is not holding you up. So in front support, lean onto one
  straight arm until the other hand feels light. Step that hand along the bar, lean onto it, and
  bring the first hand after it. Your hips slide along between them. Use the same lean to change
  your grip. Lift one hand, turn its palm to face forward and hold on again. That is undergrip.
  Turn it back, then try the other hand.
keyPoints:
  - text: Lean on one arm and step the other hand sideways.
    keyframe: hand out
  - text: Shift your weight across and bring the first hand along.
    keyframe: hand follows
  - text: Lift one hand and turn it into undergrip.
    keyframe: turn right hand
  - text: Turn it back before you change the other hand.
    keyframe: right hand back
feelCues: [Rock like a penguin, 'Heavy hand, light hand']
safetyNote: One hand must always be gripping. Take small steps, and stop before you reach the post.
requiresInstructor: false
quiz:
  - prompt: How do you make a hand light enough to move?
    options: [Kick out with both legs, Bend both elbows, Lean on the other arm]
    correctIndex: 2
    reason: The arm you lean on takes over the weight.
  - prompt: Which way does your palm face in undergrip?
    options: [Forward, Towards your legs, Out to the side]
    correctIndex: 0
    reason: It is the opposite way round from your usual grip.
  - prompt: How many hands move at once?
    options: [Both together, Only one at a time, It does not matter]
    correctIndex: 1
    reason: The hand that stays on stops you from falling.
